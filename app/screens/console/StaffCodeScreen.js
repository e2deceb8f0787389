import { SignInCodeScreen } from '../sign-in/SignInCodeScreen.js';
import { SignInBackdrop } from './SignInBackdrop.js';

/**
 * @param {Parameters<typeof SignInCodeScreen>[0]} props
 * @returns {import('react').ReactNode}
 */
export function StaffCodeScreen(props) {
  return (
    <SignInBackdrop height={560} padding={0} overflow="hidden">
      <SignInCodeScreen {...props} />
    </SignInBackdrop>
  );
}
