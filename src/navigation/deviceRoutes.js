import RemoteLearningScreen from '../screens/device/RemoteLearningScreen';
import RemotesScreen from '../screens/device/RemotesScreen';

export default {Remotes: RemotesScreen, RemoteLearning: RemoteLearningScreen};
