import { createContext, useContext, useEffect, useId, useState } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';

const OpenSheets = createContext([]);
const SetOpenSheets = createContext(null);

/** Props that put a view out of reach of touch, the keyboard and screen readers. */
export const outOfReach = (isCovered) => ({ 'aria-hidden': isCovered, inert: isCovered });

/** Hosts sheets above the app. Only the top one can be reached. */
export function SheetStack({ children }) {
  const [openIds, setOpenIds] = useState([]);
  return (
    <SetOpenSheets value={setOpenIds}>
      <OpenSheets value={openIds}>
        <Portal.Host>
          <View style={{ flex: 1 }} collapsable={false} {...outOfReach(openIds.length > 0)}>
            {children}
          </View>
        </Portal.Host>
      </OpenSheets>
    </SetOpenSheets>
  );
}

/** Counts the calling sheet as open while it is mounted, and tells whether another covers it. */
export function useIsCovered() {
  const id = useId();
  const setOpenIds = useContext(SetOpenSheets);
  useEffect(() => {
    setOpenIds((ids) => [...ids, id]);
    return () => setOpenIds((ids) => ids.filter((other) => other !== id));
  }, [id, setOpenIds]);
  const openIds = useContext(OpenSheets);
  return openIds.includes(id) && openIds.at(-1) !== id;
}
