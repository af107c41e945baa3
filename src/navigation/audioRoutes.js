import DiagnosticsScreen from '../screens/audio/diagnostics/DiagnosticsScreen';
import RecordingsScreen from '../screens/audio/recordings/RecordingsScreen';

export default {Diagnostics: DiagnosticsScreen, Recordings: RecordingsScreen};
