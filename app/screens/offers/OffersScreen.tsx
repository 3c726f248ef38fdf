import IconOffers from "@material-symbols/svg-400/rounded/explore.svg";
import IconLocating from "@material-symbols/svg-400/rounded/location_searching.svg";
import IconDuty from "@material-symbols/svg-400/rounded/toggle_off.svg";
import Button from "components/Button";
import LocationCard from "components/duty/LocationCard";
import Hero from "components/Hero";
import OfferCard from "components/offers/OfferCard";
import PagedList from "components/PagedList";
import PartnerTab from "components/PartnerTab";
import Text from "components/Text";
import { slotsOverlap } from "core/time";
import { useOffers } from "hooks/offers/useOffers";
import { useToday } from "hooks/useNow";
import { useOnDuty } from "hooks/useOutbox";
import { useTranslation } from "react-i18next";
import { switchDuty } from "state/duty";
import { useOnline, usePartner } from "state/session";

function OfferList() {
  const { t } = useTranslation();
  const { pages, locating, accepted, accepting, hasJustMoved, accept } = useOffers();
  const online = useOnline();
  const today = useToday();
  const km = usePartner()?.radiusKm;
  return (
    <PagedList
      pages={pages}
      keyOf={(run) => run.key}
      render={(run) => (
        <OfferCard
          run={run}
          today={today}
          clash={accepted.find((job) => slotsOverlap(job, run.offers[0]))}
          busy={accepting === run.key}
          disabled={!online || accepting !== null || hasJustMoved(run)}
          onAccept={(offers) => void accept(run, offers)}
        />
      )}
      empty={
        locating ? (
          <>
            <LocationCard />
            <Hero
              icon={IconLocating}
              title={t("offers.locating")}
              text={t("offers.locatingText")}
            />
          </>
        ) : (
          <Hero icon={IconOffers} title={t("offers.empty")} text={t("offers.emptyText", { km })} />
        )
      }
    />
  );
}

export default function OffersScreen() {
  const { t } = useTranslation();
  const onDuty = useOnDuty();
  const goOnDuty = <Button label={t("duty.goOn")} onPress={() => switchDuty(true)} />;
  const whyDisabled = !useOnline() && (
    <Text kind="strong" centred>
      {t("offers.needsSignal")}
    </Text>
  );
  return (
    <PartnerTab title={t("offers.title")} fixed={onDuty} footer={onDuty ? whyDisabled : goOnDuty}>
      {onDuty ? (
        <OfferList />
      ) : (
        <>
          <LocationCard />
          <Hero
            icon={IconDuty}
            tone="plain"
            title={t("offers.offDuty")}
            text={t("offers.offDutyText")}
          />
        </>
      )}
    </PartnerTab>
  );
}
