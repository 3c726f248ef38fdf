import ProfileButton from "components/ProfileButton";
import Screen from "components/Screen";

export default function StaffTabs() {
  return <Screen exit="none" action={<ProfileButton />} />;
}
