import { type DragEvent, type ReactNode, useState } from 'react';

import { EmptyState } from './EmptyState';

interface FileDropTargetProps {
  onDrop(files: File[]): void;
  children: ReactNode;
}

/** Accepts files dropped anywhere in the window. Dragged text keeps its default behaviour. */
export function FileDropTarget({ onDrop, children }: FileDropTargetProps) {
  // Each descendant fires its own dragenter and dragleave.
  const [enteredElementCount, setEnteredElementCount] = useState(0);
  const createHandler = (handleFiles?: (files: File[]) => void) => (event: DragEvent) => {
    if (!event.dataTransfer.types.includes('Files')) return;
    event.preventDefault();
    handleFiles?.([...event.dataTransfer.files]);
  };
  return (
    <div
      className="relative isolate min-h-screen print:min-h-0"
      onDragEnter={createHandler(() => setEnteredElementCount((count) => count + 1))}
      onDragLeave={createHandler(() => setEnteredElementCount((count) => Math.max(count - 1, 0)))}
      onDragOver={createHandler()}
      onDrop={createHandler((files) => {
        setEnteredElementCount(0);
        onDrop(files);
      })}
    >
      {children}
      {enteredElementCount > 0 && (
        <div className="pointer-events-none fixed inset-0 z-30 grid bg-background/90 p-6">
          <EmptyState
            icon="download-outline"
            title="Drop to open"
            message="A protocol as .txt, .md or .json, or a run from your phone."
            className="rounded-3xl border-2 border-dashed border-focus bg-surfaceSelected/80"
          />
        </div>
      )}
    </div>
  );
}
