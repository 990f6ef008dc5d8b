import { ErrorBanner } from '@/components/ui/Banner';
import { useAnnouncement } from '@/hooks/announcement';
import { useTranslation } from '@/hooks/translation';
import { SignInError } from '@/lib/auth/sign-in-error';

/** Any error of the auth store other than a `SignInError` comes from the phone's storage. */
export function AuthErrorBanner({ error }: { error: Error | null }) {
  const { t } = useTranslation();
  const code = error instanceof SignInError ? error.code : 'storage_error';
  const message = error === null ? undefined : t(`auth.errors.${code}`);

  useAnnouncement(message);

  if (message === undefined) {
    return null;
  }

  return <ErrorBanner message={message} />;
}
