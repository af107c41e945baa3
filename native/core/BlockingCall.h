#pragma once

#include <memory>
#include <mutex>
#include <optional>
#include <thread>

#include "core/Waiter.h"

namespace leeward {

/**
 * Runs a system call that cannot be interrupted, such as getaddrinfo, on a thread of its own, and
 * abandons that thread on cancellation or at `deadlineMs`. `function` must own all that it uses.
 */
template <typename Function>
auto runBlockingCall(const Waiter& waiter, double deadlineMs, Function function) {
  using Result = std::optional<decltype(function())>;
  struct State {
    WakePipe completion;
    std::mutex mutex;
    Result result;
  };
  auto state = std::make_shared<State>();

  std::thread([state, function = std::move(function)] {
    auto value = function();
    std::lock_guard lock(state->mutex);
    state->result = std::move(value);
    state->completion.notify();
  }).detach();

  waiter.waitFor(state->completion.getDescriptor(), POLLIN, deadlineMs);
  std::lock_guard lock(state->mutex);
  return Result(std::move(state->result));
}

}  // namespace leeward
