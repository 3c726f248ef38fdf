import UrgentBanner from "components/inbox/UrgentBanner";
import ProfileButton from "./ProfileButton";
import Screen, { type ScreenFrame } from "./Screen";

/** The frame that the partner's four tabs share. */
export default function PartnerTab(frame: ScreenFrame) {
  return (
    <Screen noKeyboard exit="none" action={<ProfileButton />} news={<UrgentBanner />} {...frame} />
  );
}
