import CircleAlert from "lucide-react-native/icons/circle-alert";

import { Banner } from "../common/Banner";

/** Shows a failure that belongs to no single field. */
export function FormErrorBanner({ message }: { message: string | undefined }) {
  return message ? <Banner tone="danger" icon={CircleAlert} message={message} /> : null;
}
