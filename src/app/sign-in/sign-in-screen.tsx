import { useState } from 'react';

import { Screen } from '@/components/common/screen';
import { CodeStep } from '@/components/sign-in/code-step';
import { EmailStep } from '@/components/sign-in/email-step';

export function SignInScreen() {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <Screen>
      {isCodeSent ? (
        <CodeStep email={email} onBack={() => setIsCodeSent(false)} />
      ) : (
        <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
      )}
    </Screen>
  );
}
