import IconError from "@material-symbols/svg-400/rounded/error.svg";
import { reportCrash } from "device/crashReports";
import { i18n } from "i18n";
import { Component, type ReactNode } from "react";
import Button from "./Button";
import Interruption from "./Interruption";

/** A screen that throws must not take the sending and the pings down with it. */
export default class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override componentDidCatch(error: unknown) {
    reportCrash(error);
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Interruption icon={IconError} title={i18n.t("error.title")} text={i18n.t("error.crashed")}>
        <Button
          label={i18n.t("common.tryAgain")}
          onPress={() => this.setState({ crashed: false })}
        />
      </Interruption>
    );
  }
}
