import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { Banner } from './Banner';

/** Reports a failed action inside a form or a sheet. Renders nothing without a `message`. */
export function ErrorBanner({ message }: { message: string | undefined }) {
  return message ? (
    <Banner tone="danger" icon={CircleAlert} message={message} />
  ) : null;
}
