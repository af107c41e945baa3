import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import {AccessibilityInfo} from 'react-native';
import Toast from '../components/Toast';

const DURATIONS_MS = {success: 2500, danger: 7000};

const ToastContext = createContext(null);

export const ToastProvider = ({children}) => {
  const [toast, setToast] = useState(null);

  const showToast = useCallback((message, tone = 'success') => {
    setToast({message, tone});
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.tone]);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast {...toast} onPress={() => setToast(null)} />}
    </ToastContext>
  );
};

/** Returns `showToast(message, tone)`, where `tone` is 'success' or 'danger'. */
export const useToast = () => useContext(ToastContext);
