import {LegalDocument} from './LegalDocument';

export function PrivacyPage() {
  return <LegalDocument name="privacy" />;
}
