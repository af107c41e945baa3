import {useEffect, useState} from 'react';

/** Reads the password of `record` from `collection`: undefined while loading, null if the keychain is unreadable. */
export default function useSavedPassword(collection, record) {
  const [password, setPassword] = useState(
    record?.hasPassword ? undefined : '',
  );
  useEffect(() => {
    if (record?.hasPassword) {
      collection
        .getPassword(record.id)
        .then(setPassword, () => setPassword(null));
    }
  }, [collection, record]);
  return password;
}
