import { useState, type ReactNode } from 'react';
import { IconButton } from './Button';
import { ConfirmPrompt } from './Prompts';
import { Sheet } from './Sheet';

interface Deletion {
  label: string;
  /** The question that precedes the deletion. */
  text: string;
  doneText: string;
  onConfirm(): Promise<unknown>;
}

interface EditorSheetProps {
  title: string;
  /** Undefined for a record that is new or cannot be deleted. */
  deletion?: Deletion;
  onClose(): void;
  children: ReactNode;
}

/** A sheet with one record's form, and a button beside its title that deletes the record. */
export function EditorSheet({ title, deletion, onClose, children }: EditorSheetProps) {
  const [isDeleting, setIsDeleting] = useState(false);
  if (deletion && isDeleting) {
    const { label, ...prompt } = deletion;
    return (
      <Sheet title={label} onClose={onClose}>
        <ConfirmPrompt
          {...prompt}
          button={{ label, icon: 'delete-outline', variant: 'danger' }}
          onDone={onClose}
        />
      </Sheet>
    );
  }

  const deleteButton = deletion && (
    <IconButton
      variant="plain"
      icon="delete-outline"
      label={deletion.label}
      onPress={() => setIsDeleting(true)}
    />
  );
  return (
    <Sheet title={title} trailing={deleteButton} onClose={onClose}>
      {children}
    </Sheet>
  );
}
