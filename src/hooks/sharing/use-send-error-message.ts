import { isToday } from 'date-fns/isToday';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/errors';
import { useErrorMessage } from '@/hooks/use-error-message';
import { formatDate } from '@/lib/format';

/** Like `useErrorMessage`, and the text for the daily limit says when sending resumes. */
export function useSendErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('sharing');
  const getErrorMessage = useErrorMessage();
  return (error) => {
    if (!(error instanceof ApiError && error.code === 'send_limit_reached' && error.retryAt)) {
      return getErrorMessage(error);
    }
    const retryAt = roundToNearestMinutes(error.retryAt, { roundingMethod: 'ceil' });
    const time = formatDate(retryAt, { hour: 'numeric', minute: '2-digit' });
    return t(isToday(retryAt) ? 'send.limitUntilToday' : 'send.limitUntilTomorrow', { time });
  };
}
