import { LegalScreen } from '../src/components/legal/LegalScreen';
import { TERMS_DOCUMENT } from '../src/config/legalDocuments';

export default function TermsRoute() {
  return <LegalScreen document={TERMS_DOCUMENT} />;
}
