import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from "react";
import { Keyboard, Modal, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { ToastOutlet } from "./ToastOutlet";

type Layer = { accessibilityLabel: string; onClose(): void; children: ReactNode };
type SetNestedLayers = Dispatch<SetStateAction<ReadonlyMap<string, Layer>>>;

const NestedLayersContext = createContext<SetNestedLayers | null>(null);

/**
 * Covers the screen while it is mounted. A layer inside another shares its native modal, because iOS can leave a
 * modal on screen when it is dismissed together with one that it presents.
 */
export function ModalLayer(layer: Layer) {
  const setNestedLayers = useContext(NestedLayersContext);
  return setNestedLayers ? <NestedLayer {...layer} setNestedLayers={setNestedLayers} /> : <NativeLayer {...layer} />;
}

function NativeLayer({ accessibilityLabel, onClose, children }: Layer) {
  const [nestedLayers, setNestedLayers] = useState<ReadonlyMap<string, Layer>>(new Map());
  const topLayer = [...nestedLayers.values()].at(-1);
  return (
    // Not animated: iOS cannot present a modal while another is animating out, as when a menu opens a dialog.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={accessibilityLabel}
      onRequestClose={topLayer?.onClose ?? onClose}
    >
      {/* Android's modal is a separate window, which the app's gesture root does not cover. */}
      <GestureHandlerRootView style={{ flex: 1 }}>
        <NestedLayersContext value={setNestedLayers}>
          <View aria-hidden={topLayer !== undefined} style={StyleSheet.absoluteFill}>
            {children}
          </View>
          {[...nestedLayers].map(([id, layer]) => (
            <View
              key={id}
              role="dialog"
              aria-label={layer.accessibilityLabel}
              aria-hidden={layer !== topLayer}
              style={StyleSheet.absoluteFill}
            >
              {layer.children}
            </View>
          ))}
        </NestedLayersContext>
        <ToastOutlet isNested />
      </GestureHandlerRootView>
    </Modal>
  );
}

function NestedLayer({
  accessibilityLabel,
  onClose,
  children,
  setNestedLayers,
}: Layer & { setNestedLayers: SetNestedLayers }) {
  const id = useId();

  useLayoutEffect(() => {
    setNestedLayers((layers) => new Map(layers).set(id, { accessibilityLabel, onClose, children }));
  }, [setNestedLayers, id, accessibilityLabel, onClose, children]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setNestedLayers((layers) => new Map([...layers].filter(([layerId]) => layerId !== id)));
  }, [setNestedLayers, id]);

  return null;
}
