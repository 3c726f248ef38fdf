import Button from "components/Button";
import Choices from "components/Choices";
import { Card, Line } from "components/Layout";
import PagedList from "components/PagedList";
import Screen from "components/Screen";
import RemoveMember from "components/staff/members/RemoveMember";
import Text from "components/Text";
import type { Member } from "core/api/member";
import { formatPhone } from "core/phone";
import { usePages } from "hooks/usePages";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "types";
import { formatInstant } from "utils/format";

export default function MembersScreen({ navigation }: ScreenProps<"Members">) {
  const { t } = useTranslation("staff");
  const [removed, setRemoved] = useState<"false" | "true">("false");
  const pages = usePages("GET /staff/members", { query: { removed } });

  const actionsFor = (member: Member) => (
    <Line key={member.id} style={{ maxWidth: "100%" }}>
      <Button
        small
        kind="outline"
        label={t("members.open")}
        spoken={`${t("members.open")}: ${member.fullName}`}
        onPress={() => navigation.navigate("Partner", { partnerId: member.id })}
      />
      {member.status === "approved" && <RemoveMember member={member} />}
    </Line>
  );

  return (
    <Screen
      fixed
      wide
      title={t("members.title")}
      footer={<Button label={t("members.add")} onPress={() => navigation.navigate("AddMember")} />}
    >
      <PagedList
        pages={pages}
        keyOf={(member) => member.id}
        header={
          <Choices<typeof removed>
            label={t("shared.status")}
            options={[
              { value: "false", label: t("members.current") },
              { value: "true", label: t("members.former") },
            ]}
            chosen={removed}
            onChoose={setRemoved}
          />
        }
        columns={[
          { title: t("members.name"), cell: (member) => member.fullName },
          { title: t("partner.phone"), cell: (member) => formatPhone(member.phone) },
          { title: t("members.added"), cell: (member) => formatInstant(member.createdAt) },
          { title: t("members.one"), cell: actionsFor },
        ]}
        render={(member) => (
          <Card>
            <Text kind="strong">{member.fullName}</Text>
            <Text quiet>{formatPhone(member.phone)}</Text>
            {actionsFor(member)}
          </Card>
        )}
        empty={<Text quiet>{t("members.noFormer")}</Text>}
      />
    </Screen>
  );
}
