import {
  createContext,
  Fragment,
  startTransition,
  useContext,
  useMemo,
  useRef,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';
import Sheet from '../components/Sheet';

const SheetContext = createContext(null);

/** Hosts the one bottom sheet. A new sheet replaces the one that is open. */
export const SheetProvider = ({children}) => {
  const [openSheet, setOpenSheet] = useState(null);
  const openSheetRef = useRef(null);

  const controls = useMemo(() => {
    let nextId = 0;
    const replaceSheet = nextSheet => {
      const previousSheet = openSheetRef.current;
      openSheetRef.current = nextSheet;
      // A transition renders in slices, between which audio runs.
      startTransition(() => setOpenSheet(nextSheet));
      previousSheet?.onClose?.();
    };
    return {
      showSheet(content, {onClose} = {}) {
        const sheet = {id: nextId++, content, onClose};
        replaceSheet(sheet);
        return () => {
          if (openSheetRef.current === sheet) {
            replaceSheet(null);
          }
        };
      },
      hideSheet: () => replaceSheet(null),
      isSheetOpen: () => openSheetRef.current !== null,
    };
  }, []);

  return (
    <SheetContext value={controls}>
      <View style={styles.fill} aria-hidden={openSheet !== null}>
        {children}
      </View>
      <Sheet onDismiss={controls.hideSheet}>
        {openSheet && (
          <Fragment key={openSheet.id}>{openSheet.content}</Fragment>
        )}
      </Sheet>
    </SheetContext>
  );
};

/**
 * `showSheet(content, {onClose})` returns a function that hides that sheet only.
 * `onClose` runs once, however the sheet ends: hidden, dismissed or replaced.
 */
export const useSheet = () => useContext(SheetContext);

const styles = StyleSheet.create({fill: {flex: 1}});
