import {useFirstRunStep} from '../../data/firstRun';
import {ConsentPage} from './ConsentPage';
import {FirstPullPage} from './FirstPullPage';
import {OnboardingPage} from './OnboardingPage';

export function FirstRunPage() {
  const step = useFirstRunStep();

  switch (step) {
    case 'pull':
      return <FirstPullPage />;
    case 'consent':
      return <ConsentPage />;
    case 'onboarding':
      return <OnboardingPage />;
    default:
      // RootNavigation replaces these routes once first run is finished.
      return null;
  }
}
