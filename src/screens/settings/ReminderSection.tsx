import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button, type ButtonProps} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {SectionTitle} from '../../components/SectionTitle';
import {Switch} from '../../components/Switch';
import {useAsyncAction} from '../../components/useAsyncAction';
import {useServiceContext} from '../../context/ServiceProvider';
import {useLiveQuery} from '../../context/useLiveQuery';
import {formatRelativeDay, getDay} from '../../domain/days';
import {describeError} from '../../domain/UserError';
import type {PermissionStatus} from '../../platform/Permissions';
import {
  requestReminderPermission,
  setRemindersEnabled,
} from '../../services/reminders/reminderSettings';
import {syncReminders, type ReminderStatus} from '../../services/reminders/syncReminders';
import {SPACING} from '../../theme/tokens';
import type {Day} from '../../types/entities';

const PERMISSION_DESCRIPTIONS: Record<PermissionStatus, string> = {
  granted: 'Allowed',
  denied: 'Reminders are off in system settings',
  undetermined: 'Not allowed yet',
};

function describeSchedule(status: ReminderStatus, today: Day): string {
  if (status.nextReminderAt !== null) {
    const day = formatRelativeDay(getDay(status.nextReminderAt), today);
    return `Next: ${day} at ${format(status.nextReminderAt, 'HH:mm')}`;
  }
  if (!status.enabled) {
    return 'Off';
  }
  if (status.permission !== 'granted') {
    return 'Needs notification permission';
  }
  if (status.hasSchedulingFailed) {
    return 'Couldn’t be set. Redoleaf will try again next time you open it.';
  }
  return status.questionCount === 0
    ? 'Starts with your first question'
    : 'None due: everything is mastered';
}

export function ReminderSection(): ReactElement {
  const context = useServiceContext();
  // The status is the result of a sync, so that it shows what is really pending.
  const {data: status, error} = useLiveQuery(syncReminders);
  const setEnabled = useAsyncAction('Couldn’t change the reminder', (enabled: boolean) =>
    setRemindersEnabled(context, enabled),
  );
  const requestPermission = useAsyncAction('Couldn’t ask for permission', () =>
    requestReminderPermission(context),
  );
  const openSettings = useAsyncAction('Couldn’t open system settings', () =>
    context.permissions.openSystemSettings('notifications'),
  );

  const permissionActions: Partial<Record<PermissionStatus, ButtonProps>> = {
    denied: {title: 'Open system settings', onPress: openSettings.run},
    undetermined: {title: 'Allow reminders', onPress: requestPermission.run},
  };
  const permissionAction = status && permissionActions[status.permission];
  const isDenied = status?.permission === 'denied';
  const placeholder = error === null ? 'Checking…' : describeError(error);

  return (
    <>
      <SectionTitle title="Reminders" />
      <ListCard>
        <ListRow
          title="Study reminder"
          subtitle={
            status ? describeSchedule(status, getDay(context.clock.getTime())) : placeholder
          }
          leading={<Icon name="notifications" color="primary" />}
          trailing={
            status && (
              <Switch label="Study reminder" value={status.enabled} onChange={setEnabled.run} />
            )
          }
        />
        <View>
          <ListRow
            title="Notification permission"
            subtitle={status ? PERMISSION_DESCRIPTIONS[status.permission] : 'Checking…'}
            leading={
              <Icon
                name={permissionAction ? 'gpp-maybe' : 'verified-user'}
                color={isDenied ? 'error' : 'primary'}
              />
            }
          />
          {permissionAction && (
            <Button variant="tonal" {...permissionAction} style={styles.action} />
          )}
        </View>
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  action: {marginHorizontal: SPACING.lg, marginBottom: SPACING.lg},
});
