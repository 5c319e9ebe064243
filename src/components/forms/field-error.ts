import type { FieldMetaState } from 'react-final-form';

/**
 * Returns the error to display for a field: a validation error once the user has left the
 * field, or a server error until the user changes the value.
 */
export function getVisibleError(meta: FieldMetaState): string | undefined {
  if (meta.touched && meta.error) {
    return meta.error;
  }
  return meta.dirtySinceLastSubmit ? undefined : meta.submitError;
}
