import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {createApplication} from './src/createApplication';
import {createPhoneServices} from './src/platform/createPhoneServices';

// Created outside React, so that a call continues when Android destroys the activity.
const application = createApplication(createPhoneServices());

const Root = () => <App application={application} />;

AppRegistry.registerComponent(appName, () => Root);
