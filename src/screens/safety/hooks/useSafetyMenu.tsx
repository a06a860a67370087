import { useState, type ReactElement } from 'react';
import { useUserId } from '../../../auth/AuthContext';
import type { MenuItem } from '../../../components/MenuSheet';
import { SafetyModal, type SafetyModalProps } from '../components/SafetyModal';
import {
  SUBJECT_NOUNS,
  type ReportDraft,
  type ReportSubject,
} from '../reportSubject';

const EMPTY_DRAFT: ReportDraft = { reasonCode: null, note: '' };

interface SafetyMenuOptions {
  subject: ReportSubject;
  /** Removes a reported subject from the cache. A reported account stays visible. */
  hideSubject?(): void;
  /** Called when the modal has closed and the subject is hidden, so the caller may close or navigate. */
  onHidden?(): void;
}

interface SafetyMenu {
  /** Empty for the viewer's own content. */
  items: MenuItem[];
  /** Render it beside the menu's button. */
  modal: ReactElement | null;
}

/** The Report and Block items of a menu, and the modal that they open. */
export function useSafetyMenu({
  subject,
  hideSubject,
  onHidden,
}: SafetyMenuOptions): SafetyMenu {
  const viewerId = useUserId();
  const [action, setAction] = useState<SafetyModalProps['action'] | null>(null);
  // The draft outlives the sheet, so that an accidental swipe loses no note.
  const [draft, setDraft] = useState(EMPTY_DRAFT);

  const items: MenuItem[] = [
    {
      icon: 'flag-outline',
      label: `Report ${SUBJECT_NOUNS[subject.type]}`,
      isDestructive: true,
      onPress: () => setAction('report'),
    },
  ];
  if (!subject.isUserBlocked) {
    items.push({
      icon: 'account-cancel-outline',
      label: `Block @${subject.userHandle}`,
      isDestructive: true,
      onPress: () => setAction('block'),
    });
  }

  return {
    items: subject.userId === viewerId ? [] : items,
    modal: action && (
      <SafetyModal
        action={action}
        subject={subject}
        draft={draft}
        onDraftChange={setDraft}
        hideSubject={hideSubject}
        onReported={() => setDraft(EMPTY_DRAFT)}
        onClosed={isSubjectHidden => {
          setAction(null);
          if (isSubjectHidden) {
            onHidden?.();
          }
        }}
      />
    ),
  };
}
