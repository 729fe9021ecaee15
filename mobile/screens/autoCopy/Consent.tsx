import type { ReactElement } from 'react';
import { Button, Halves, type Point, Points, TaskPage, Text } from '@/components/ui';

const POINTS: readonly Point[] = [
  {
    icon: 'visibility',
    title: 'What it watches',
    body: 'The labels of what you tap, pop-up and toolbar windows, and “copied” messages in other apps.',
  },
  {
    icon: 'content-copy',
    title: 'Why',
    body: 'Only to notice a Copy. It then opens an invisible screen for a moment, reads the clipboard and sends it, encrypted, to your Mac.',
  },
  {
    icon: 'block',
    title: 'What it never does',
    body: 'It never follows your typing, keeps what it sees, or sends a copy marked as a password. Nothing goes to the developer.',
  },
  {
    icon: 'chat-bubble-outline',
    title: 'What you will see',
    body: 'Android warns that any such service can view and control the screen. After a copy it may say “Hitherly pasted from your clipboard”.',
  },
  {
    icon: 'toggle-off',
    title: 'How to stop',
    body: 'Turn Auto-copy off on Home or in Settings at any time. The service stops with it.',
  },
];

export function Consent({ onAgree, onCancel }: { onAgree(): void; onCancel(): void }): ReactElement {
  return (
    <TaskPage
      buttons={
        <Halves>
          <Button kind="soft" label="Cancel" onPress={onCancel} />
          <Button kind="soft" label="I agree" onPress={onAgree} />
        </Halves>
      }
    >
      <Text size="lead">
        Auto-copy uses an Accessibility Service to send what you copy on this phone, without a tap.
      </Text>
      <Points points={POINTS} />
    </TaskPage>
  );
}
