import IconPin from "@material-symbols/svg-400/rounded/location_on.svg";
import Button from "components/Button";
import Field from "components/Field";
import { Line } from "components/Layout";
import MapCard from "components/MapCard";
import Text from "components/Text";
import { isProblem } from "core/problem";
import { readPin } from "core/typed/pin";
import { hasTileMap } from "device/TileMap";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { describeProblem } from "utils/format";
import { usePalette } from "utils/theme";
import { echoPin, readable, type TypedField, typePin } from "utils/typed";
import MapsButton from "./MapsButton";

export default function PinField(field: TypedField) {
  const { t } = useTranslation("staff");
  const { action } = usePalette();
  // The map takes taps only when asked to, or scrolling past it would move the pin unseen.
  const [moving, setMoving] = useState(false);
  const read = readPin(field.value);
  const pin = readable(read);
  const advice = field.value && isProblem(read) ? describeProblem(read) : t("bookingForm.pinHint");
  return (
    <>
      <Field
        {...field}
        label={t("bookingForm.pin")}
        hint={pin ? echoPin(field.value, pin) : advice}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {(pin || moving) && (
        <MapCard
          label={t("bookingForm.pinMap")}
          height={moving ? 280 : 140}
          still={!moving}
          pins={pin ? [{ point: pin, label: "", color: action }] : []}
          onPick={(point) => field.onChangeText(typePin(point))}
        />
      )}
      {moving && <Text quiet>{t("bookingForm.tapMap")}</Text>}
      {(pin || hasTileMap || moving) && (
        <Line>
          <Button
            small
            kind="outline"
            icon={IconPin}
            label={t(moving ? "bookingForm.pinDone" : "bookingForm.setOnMap")}
            onPress={() => setMoving(!moving)}
          />
          {pin && <MapsButton point={pin} />}
        </Line>
      )}
    </>
  );
}
