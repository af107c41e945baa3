/** Returns the props with which a field's return key calls `setFocus(nextName)`, or closes the keyboard without `nextName`. */
export default function getChainedFieldProps(setFocus, nextName) {
  return nextName
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => setFocus(nextName),
      }
    : {returnKeyType: 'done'};
}
