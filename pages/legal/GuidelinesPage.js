import {LegalDocument} from './LegalDocument';

export function GuidelinesPage() {
  return <LegalDocument name="guidelines" />;
}
