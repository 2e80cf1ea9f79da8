import { LegalScreen } from '../src/components/legal/LegalScreen';
import { PRIVACY_DOCUMENT } from '../src/config/legalDocuments';

export default function PrivacyRoute() {
  return <LegalScreen document={PRIVACY_DOCUMENT} />;
}
