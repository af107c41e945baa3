#pragma once

#include <map>
#include <stdexcept>
#include <string>

namespace leeward {

/** Named strings, which the bindings convert to and from a JavaScript object. */
using Fields = std::map<std::string, std::string>;

/** Reaches JavaScript as the CodedError of src/utils, with the same code and details. */
struct CodedError : std::runtime_error {
  CodedError(std::string errorCode, const std::string& message, Fields errorDetails = {})
      : std::runtime_error(message), code(std::move(errorCode)), details(std::move(errorDetails)) {}

  std::string code;
  Fields details;
};

}  // namespace leeward
