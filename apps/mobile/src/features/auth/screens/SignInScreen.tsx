import { useState } from 'react';

import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';

export function SignInScreen() {
  const [{ email, isCodeSent }, setStep] = useState({ email: '', isCodeSent: false });

  if (isCodeSent) {
    return <CodeStep email={email} onChangeEmail={() => setStep({ email, isCodeSent: false })} />;
  }
  return (
    <EmailStep
      email={email}
      onCodeSent={(recipient) => setStep({ email: recipient, isCodeSent: true })}
    />
  );
}
