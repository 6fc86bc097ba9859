import {Image, type ImageProps} from 'expo-image';
import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {useServiceContext} from '../context/ServiceProvider';
import {getStoredImageUri} from '../services/storedImages';
import {ThemeProvider} from '../theme/ThemeProvider';
import {PAPER_COLORS, SPACING} from '../theme/tokens';
import {Icon} from './Icon';
import {Text} from './Text';

interface StoredImageProps extends Pick<
  ImageProps,
  'contentFit' | 'contentPosition' | 'allowDownscaling'
> {
  /** A value of an image column: a path relative to the data directory. */
  uri: string;
  /** The accessible name; leave out inside a control that has its own. */
  label?: string;
  /** Must determine the size. */
  style: StyleProp<ViewStyle>;
  /** A sibling drawn over the image, and left out with it when the file is missing. */
  overlay?: ReactNode;
}

/** A question image on white, or a notice if its file is missing or unreadable. */
export function StoredImage({
  uri,
  label,
  style,
  overlay,
  ...imageProps
}: StoredImageProps): ReactElement {
  const context = useServiceContext();
  const source = useMemo(() => ({uri: getStoredImageUri(context, uri)}), [context, uri]);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const isMissing = failedUri === uri;

  return (
    <>
      <View style={[styles.paper, style]}>
        {isMissing ? (
          <ThemeProvider scheme="light">
            <Icon name="image-not-supported" color="secondaryText" />
            <Text variant="caption" color="secondaryText" isCentered maxFontSizeMultiplier={1.3}>
              Image missing
            </Text>
          </ThemeProvider>
        ) : (
          <Image
            source={source}
            accessible={label !== undefined}
            accessibilityLabel={label}
            // The file is already on disk, and a cached copy would outlive its deletion.
            cachePolicy="memory"
            contentFit="contain"
            recyclingKey={uri}
            onError={() => setFailedUri(uri)}
            style={StyleSheet.absoluteFill}
            {...imageProps}
          />
        )}
      </View>
      {!isMissing && overlay}
    </>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    overflow: 'hidden',
    backgroundColor: PAPER_COLORS.card,
  },
});
