import {LegalDocument} from './LegalDocument';

export function TermsPage() {
  return <LegalDocument name="terms" />;
}
