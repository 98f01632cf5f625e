import { type ChangeEvent, useRef } from 'react';

import { openFiles } from '../files/openFiles';
import { Button, type ButtonProps } from './Button';

export function FileButton({ accept, ...props }: ButtonProps & { accept: string }) {
  const inputRef = useRef<HTMLInputElement>(null);
  const handleChange = ({ target }: ChangeEvent<HTMLInputElement>) => {
    void openFiles([...(target.files ?? [])]);
    // Otherwise choosing the same file again fires no change event.
    target.value = '';
  };
  return (
    <>
      <Button icon="folder-open-outline" onClick={() => inputRef.current?.click()} {...props} />
      <input ref={inputRef} hidden type="file" accept={accept} onChange={handleChange} />
    </>
  );
}
