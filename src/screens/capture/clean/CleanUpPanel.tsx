import {useState, type ReactElement, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';

import {BottomBar} from '../../../components/BottomBar';
import type {IconName} from '../../../components/Icon';
import {ToolButton} from '../../../components/ToolButton';
import {createStyleHook} from '../../../theme/createStyleHook';
import {RADIUS, SPACING} from '../../../theme/tokens';
import {BrushSizeControl} from './BrushSizeControl';
import type {Tool} from './strokes';

/** In a shorter window the whole panel would leave no room for the page. */
const MIN_FULL_PANEL_WINDOW_HEIGHT = 700;

const TOOLS: {tool: Tool; icon: IconName; label: string}[] = [
  {tool: 'erase', icon: 'auto-fix-normal', label: 'Erase'},
  {tool: 'eraseArea', icon: 'highlight-alt', label: 'Erase area'},
  {tool: 'restore', icon: 'brush', label: 'Restore'},
];

interface CleanUpPanelProps {
  settingsControls: ReactNode;
  tool: Tool;
  onToolChange(tool: Tool): void;
  brushSize: SharedValue<number>;
  footer: ReactNode;
}

/** The settings above the tools. On a short phone, the settings fold behind an "Adjust" tab. */
export function CleanUpPanel({
  settingsControls,
  tool,
  onToolChange,
  brushSize,
  footer,
}: CleanUpPanelProps): ReactElement {
  const styles = useStyles();
  const isCompact = useWindowDimensions().height < MIN_FULL_PANEL_WINDOW_HEIGHT;
  const [isAdjustTabSelected, setIsAdjustTabSelected] = useState(false);
  const isAdjusting = isCompact && isAdjustTabSelected;
  const sizeControl = <BrushSizeControl brushSize={brushSize} disabled={tool === 'eraseArea'} />;

  function selectTool(selectedTool: Tool) {
    setIsAdjustTabSelected(false);
    onToolChange(selectedTool);
  }

  return (
    <BottomBar style={styles.panel}>
      {isCompact && !isAdjusting ? sizeControl : settingsControls}
      <View role="radiogroup" aria-label="Tool" style={styles.tools}>
        {isCompact && (
          <ToolButton
            icon="tune"
            label="Adjust"
            isSelected={isAdjusting}
            onPress={() => setIsAdjustTabSelected(true)}
          />
        )}
        {TOOLS.map(option => (
          <ToolButton
            key={option.tool}
            icon={option.icon}
            label={option.label}
            isSelected={option.tool === tool && !isAdjusting}
            onPress={() => selectTool(option.tool)}
            style={!isCompact && styles.equalTool}
          />
        ))}
      </View>
      {!isCompact && sizeControl}
      <View style={isCompact && styles.compactFooter}>{footer}</View>
    </BottomBar>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  panel: {
    gap: 0,
    paddingTop: SPACING.xs,
    borderTopWidth: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  tools: {
    flexDirection: 'row',
    marginTop: SPACING.xs,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  equalTool: {flexBasis: 0},
  compactFooter: {marginTop: SPACING.sm},
}));
