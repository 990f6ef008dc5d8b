import { Banner } from '@/components/ui/Banner';
import { useTranslation } from '@/hooks/translation';
import { SignInError } from '@/lib/auth/sign-in-error';

/** Any error of the auth store other than a `SignInError` comes from the phone's storage. */
export function AuthErrorBanner({ error }: { error: Error | null }) {
  const { t } = useTranslation();

  if (error === null) {
    return null;
  }

  const code = error instanceof SignInError ? error.code : 'storage_error';

  return <Banner tone="danger" icon="alert-circle" message={t(`auth.errors.${code}`)} />;
}
