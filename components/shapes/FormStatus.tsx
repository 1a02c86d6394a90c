import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/context/theme';
import { useTranslation } from '@/context/translation';
import type { ErrorCode } from '@/lib/engine/arithmetic';
import { disagreementText, whyNoResult } from '@/lib/geometry/field-text';
import type { ShapeFormState } from './use-shape-form';

type Props = { form: ShapeFormState; compact: boolean; sendError?: ErrorCode };

/** Stands beside the result: why Send is off, or which dimensions disagree. */
export function FormStatus({
  form: { fields, focused, disagreement },
  compact,
  sendError,
}: Props): ReactNode {
  const styles = useStyles();
  const translation = useTranslation();
  const reason = sendError
    ? translation.t(`error.${sendError}`)
    : whyNoResult(fields, (letter) => !compact || letter === focused, translation);
  const note = disagreement ? disagreementText(disagreement, translation) : null;
  useAnnouncement(note);

  if (reason !== null) {
    const isError = sendError !== undefined || fields.some(({ error }) => error);
    return (
      <AppText testID="form-reason" variant="small" color={isError ? 'danger' : 'textSecondary'}>
        {reason}
      </AppText>
    );
  }
  return (
    note !== null && (
      <AppText testID="form-note" role="status" variant="small" color="warning" style={styles.note}>
        {note}
      </AppText>
    )
  );
}

const useStyles = themedStyles((colors) => ({
  note: {
    overflow: 'hidden',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.warningContainer,
  },
}));
