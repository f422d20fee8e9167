import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useText } from '@/hooks/useLanguage';

interface EditorScreenProps<Result> {
  title: string;
  form: { isDirty: boolean; submit(): Result | null };
  onSave(result: Result): void;
  saveLabel?: string;
  /** Pinned above the save button. */
  summary?: ReactNode;
  /** Closes the screen without a question, after its subject was deleted. */
  isDeleted?: boolean;
  children: ReactNode;
}

/** A form with a pinned save button. It closes after saving and asks before discarding edits. */
export function EditorScreen<Result>({
  title,
  form,
  onSave,
  saveLabel,
  summary,
  isDeleted = false,
  children,
}: EditorScreenProps<Result>): ReactElement {
  const navigation = useNavigation();
  const text = useText();
  const [isSaved, setIsSaved] = useState(false);
  // A second tap can arrive before the render that updates `isSaved`.
  const isSavedRef = useRef(false);
  const isFinished = isSaved || isDeleted;

  useDiscardGuard(form.isDirty && !isFinished);
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  function saveForm(): void {
    const result = isSavedRef.current || isDeleted ? null : form.submit();
    if (result === null) return;
    isSavedRef.current = true;
    onSave(result);
    setIsSaved(true);
  }

  return (
    <Screen
      title={title}
      footer={
        <>
          {summary}
          <Button icon="checkmark" label={saveLabel ?? text.common.save} onPress={saveForm} />
        </>
      }
    >
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
