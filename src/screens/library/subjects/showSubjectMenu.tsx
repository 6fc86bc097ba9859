import {showActionMenu, type MenuAction} from '../../../components/overlay/menus';
import type {ServiceContext} from '../../../services/ServiceContext';
import {deleteSubject} from '../../../services/subjects';
import {openOverlay} from '../../../stores/overlayStore';
import type {SubjectSummary} from '../../../types/library';
import {confirmDeletion} from '../shared/confirmDeletion';
import {SubjectFormSheet} from './SubjectFormSheet';

/** `extraActions` appear between Edit and Delete. */
export function showSubjectMenu(
  context: ServiceContext,
  subject: SubjectSummary,
  extraActions: MenuAction[] = [],
): void {
  showActionMenu(subject.name, [
    {
      label: 'Edit subject',
      icon: 'edit',
      onPress: () => openOverlay(<SubjectFormSheet subject={subject} />),
    },
    ...extraActions,
    {
      label: 'Delete subject',
      icon: 'delete-outline',
      isDestructive: true,
      onPress: () =>
        confirmDeletion(subject.name, subject, () => deleteSubject(context, subject.id)),
    },
  ]);
}
