import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {ToolButton} from '../../../components/ToolButton';
import {WHOLE_IMAGE} from '../../../domain/quad';
import {
  rotatePhoto,
  setCropCorners,
  setCropMode,
  useCaptureStore,
} from '../../../stores/captureStore';

export function CropTools({disabled}: {disabled: boolean}): ReactElement {
  const cropMode = useCaptureStore(state => state.cropMode);
  const commonProps = {disabled, style: styles.tool};
  return (
    <View style={styles.row}>
      <ToolButton
        {...commonProps}
        icon="crop"
        label="Box"
        isSelected={cropMode === 'box'}
        onPress={() => setCropMode('box')}
      />
      <ToolButton
        {...commonProps}
        icon="transform"
        label="Corners"
        isSelected={cropMode === 'corners'}
        onPress={() => setCropMode('corners')}
      />
      <ToolButton
        {...commonProps}
        icon="rotate-90-degrees-cw"
        label="Rotate"
        onPress={rotatePhoto}
      />
      <ToolButton
        disabled={disabled}
        icon="fullscreen"
        label="Whole photo"
        onPress={() => setCropCorners(WHOLE_IMAGE)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  tool: {flexBasis: 64},
});
