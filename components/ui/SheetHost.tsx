import {
  createContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useRequiredContext } from '@/context/required-context';

const SheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/**
 * Draws sheets above `children`, which screen readers skip meanwhile. `aria-modal` is not enough:
 * Android ignores it, and iOS applies it only to the sheet's siblings.
 */
export function SheetHost({ children }: { children: ReactNode }) {
  const [sheetCount, setSheetCount] = useState(0);
  const isCovered = sheetCount > 0;

  return (
    <SheetCountContext value={setSheetCount}>
      <Portal.Host>
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </Portal.Host>
    </SheetCountContext>
  );
}

export function SheetPortal({ children }: { children: ReactNode }) {
  const setSheetCount = useRequiredContext(SheetCountContext, 'SheetCountContext');

  useEffect(() => {
    setSheetCount((count) => count + 1);

    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);

  return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
