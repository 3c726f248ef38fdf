import IconAdd from "@material-symbols/svg-400/rounded/add.svg";
import IconSites from "@material-symbols/svg-400/rounded/apartment.svg";
import Button from "components/Button";
import Hero from "components/Hero";
import PagedList from "components/PagedList";
import Row from "components/Row";
import Screen from "components/Screen";
import NoMatch from "components/staff/NoMatch";
import SearchField from "components/staff/SearchField";
import Text from "components/Text";
import type { ListedSite } from "core/api/site";
import { usePages } from "hooks/usePages";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "types";
import { joined } from "utils/joined";

export default function SitesScreen({ navigation }: ScreenProps<"Sites">) {
  const { t } = useTranslation("staff");
  const [search, setSearch] = useState("");
  const pages = usePages("GET /staff/sites", { query: { search }, keepLast: true });
  const open = ({ id }: ListedSite) => navigation.navigate("Site", { id });
  return (
    <Screen
      fixed
      wide
      title={t("sites.title")}
      footer={
        <Button
          icon={IconAdd}
          label={t("sites.new")}
          onPress={() => navigation.navigate("EditSite")}
        />
      }
    >
      <PagedList
        pages={pages}
        keyOf={({ id }) => id}
        onOpen={open}
        columns={[
          { title: t("sites.name"), cell: ({ name }) => name, flex: 2 },
          { title: t("bookingForm.address"), cell: ({ address }) => address, flex: 3 },
          { title: t("subscriptions.title"), cell: ({ cars }) => cars },
          { title: t("subscriptions.filter.no_partner"), cell: (site) => site.carsWithoutPartner },
          { title: t("sites.askedTitle"), cell: (site) => site.carsAsked },
        ]}
        header={<SearchField label={t("sites.search")} onSearch={setSearch} />}
        render={(site) => (
          <Row title={site.name} detail={site.address} onPress={() => open(site)}>
            <Text>
              {joined(
                t("sites.subscriptions", { count: site.cars }),
                site.carsWithoutPartner > 0 &&
                  t("sites.withoutPartner", { number: site.carsWithoutPartner }),
                site.carsAsked > 0 && t("sites.asked", { number: site.carsAsked }),
              )}
            </Text>
          </Row>
        )}
        empty={
          search ? (
            <NoMatch />
          ) : (
            <Hero icon={IconSites} title={t("sites.empty")} text={t("sites.emptyText")} />
          )
        }
      />
    </Screen>
  );
}
