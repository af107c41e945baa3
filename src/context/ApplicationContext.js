import {createContext, useContext} from 'react';

const ApplicationContext = createContext(null);

export const ApplicationProvider = ({application, children}) => (
  <ApplicationContext value={application}>{children}</ApplicationContext>
);

/** Returns `{services, client, ride}`, which never changes; subscribe to their stores for state. */
export const useApplication = () => useContext(ApplicationContext);
