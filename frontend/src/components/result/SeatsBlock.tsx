import type { Seat } from "@randomizer/engine";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { themedStyles } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { Artwork } from "../shared/Artwork";
import { Block } from "./Block";
import { PieceRow } from "./PieceRow";
import type { ResultReader } from "./resultReader";

export function SeatsBlock({ reader }: { reader: ResultReader }): ReactNode {
  const { t } = useTranslation();
  const { seats } = reader.setup;
  const notes = seats[0]?.hands.flatMap(({ key }) => reader.notesOf(key));
  return (
    <Block id="seats" title={t("result.seats")} notes={notes}>
      {seats.map((seat) => (
        <SeatPanel key={seat.seat} reader={reader} {...seat} />
      ))}
    </Block>
  );
}

function SeatPanel({ reader, seat, hands }: Seat & { reader: ResultReader }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { turnOrder, startingSeat = turnOrder?.[0], lostFleet } = reader.setup;
  const costlyColors = lostFleet?.threeStepColors.find((colors) => colors.seat === seat);
  const label = (text: string): ReactNode => (
    <AppText variant="tag" tone="quiet">
      {text}
    </AppText>
  );

  return (
    <View testID={`seat-${seat}`} style={styles.seat}>
      <View style={styles.line}>
        <AppText variant="heading" tone="primary" level={4} style={styles.title}>
          {t("result.seat", { seat })}
        </AppText>
        {seat === startingSeat && (
          <AppText variant="tag" tone="onFill" style={styles.badge}>
            {t("result.goesFirst")}
          </AppText>
        )}
      </View>
      {hands.map(({ key, componentIds }) => (
        <Fragment key={key}>
          {(hands.length > 1 || componentIds.length > 1) && label(reader.titleOf(key))}
          {componentIds.map((id, index) => (
            <PieceRow key={index} piece={reader.piece(id)} />
          ))}
        </Fragment>
      ))}
      {costlyColors && label(t("gaia.threeSteps"))}
      {costlyColors?.componentIds.map(reader.piece).map(({ name, imageUrl }) => (
        <View key={name} style={styles.line}>
          <Artwork path={imageUrl} size="small" />
          <AppText variant="detail">{name}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  seat: {
    gap: 8,
    marginHorizontal: -4,
    padding: 12,
    borderRadius: 16,
    backgroundColor: colors.page,
  },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  title: { flexGrow: 1 },
  badge: {
    paddingVertical: 3,
    paddingHorizontal: 10,
    borderRadius: 12,
    overflow: "hidden",
    backgroundColor: colors.fillStart,
  },
}));
