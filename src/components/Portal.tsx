import {
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { createRequiredContext } from '../dependencies/createRequiredContext';

type Layers = Record<string, ReactNode>;

const [PortalContext, useLayerSetter] = createRequiredContext<Dispatch<SetStateAction<Layers>>>('PortalHost');

/**
 * Draws each `Portal` above `children` and hides everything under the top one from screen readers. It replaces
 * React Native's `Modal`, which would draw above the lock screen and, on iOS, block a picker opened as it closes.
 */
export function PortalHost({ children }: PropsWithChildren) {
  const [layers, setLayers] = useState<Layers>({});
  const layerIds = Object.keys(layers);

  return (
    <PortalContext value={setLayers}>
      <View aria-hidden={layerIds.length > 0} style={styles.content}>
        {children}
      </View>
      {layerIds.map((id) => (
        <View key={id} aria-hidden={id !== layerIds.at(-1)} style={StyleSheet.absoluteFill}>
          {layers[id]}
        </View>
      ))}
    </PortalContext>
  );
}

/** Renders `children` in the `PortalHost`. They receive the host's contexts, not the calling screen's. */
export function Portal({ children }: PropsWithChildren) {
  const id = useId();
  const setLayers = useLayerSetter();

  useLayoutEffect(() => setLayers((layers) => ({ ...layers, [id]: children })), [children, id, setLayers]);
  useLayoutEffect(() => {
    return () => setLayers(({ [id]: _closedLayer, ...otherLayers }) => otherLayers);
  }, [id, setLayers]);

  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
