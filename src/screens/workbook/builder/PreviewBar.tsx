import type {ReactElement} from 'react';

import {BottomBar} from '../../../components/BottomBar';
import {Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {formatCount} from '../../../domain/formatCount';
import {MAX_WORKBOOK_QUESTION_COUNT} from '../../../domain/workbook/workbook';

interface PreviewBarProps {
  visibleCount: number;
  selectedCount: number;
  onPreview(): void;
  /** Deselects the questions past the limit. */
  onTrimSelection(): void;
}

export function PreviewBar({
  visibleCount,
  selectedCount,
  onPreview,
  onTrimSelection,
}: PreviewBarProps): ReactElement {
  const isOverLimit = selectedCount > MAX_WORKBOOK_QUESTION_COUNT;
  const canPreview = selectedCount > 0 && !isOverLimit;
  return (
    <BottomBar>
      {visibleCount > 0 && selectedCount === 0 && (
        <Text variant="caption" color="secondaryText" isCentered maxFontSizeMultiplier={1.5}>
          Select at least one question.
        </Text>
      )}
      {isOverLimit && (
        <>
          <Text role="alert" variant="caption" color="error" isCentered maxFontSizeMultiplier={1.5}>
            A workbook holds up to {MAX_WORKBOOK_QUESTION_COUNT} questions.
          </Text>
          <Button
            variant="tonal"
            title={`Keep the first ${MAX_WORKBOOK_QUESTION_COUNT}`}
            onPress={onTrimSelection}
          />
        </>
      )}
      <Button
        title={selectedCount > 0 ? `Preview ${formatCount(selectedCount, 'question')}` : 'Preview'}
        disabled={!canPreview}
        onPress={onPreview}
      />
    </BottomBar>
  );
}
