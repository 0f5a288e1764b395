import { StyleSheet, View } from "react-native";
import { useStackedLayout } from "../../hooks/useStackedLayout.js";
import { layout } from "../../styles/layout.js";
import { colors, spacing, teamColorNames } from "../../styles/theme.js";
import Card from "../common/Card.js";
import SectionHeader from "../common/SectionHeader.js";

/** Teams A and B side by side, and team C below. The member `raisedId` draws above the others. */
export default function TeamLayout({ teams, getTeamDetail, renderMember, raisedId }) {
  const isStacked = useStackedLayout();
  const getRaisedStyle = (ids) => ids.includes(raisedId) && styles.raised;

  function renderTeam(teamName, detail) {
    const color = teamColorNames[teamName];
    const isWaiting = teamName === "C";
    return (
      <Card
        aria-label={`Team ${teamName}`}
        style={[
          styles.team,
          !isWaiting && { borderColor: colors[color] },
          !isWaiting && !isStacked && layout.fill,
          getRaisedStyle(teams[teamName]),
        ]}
      >
        <View style={styles.header}>
          <SectionHeader
            variant="subheading"
            title={`Team ${teamName}`}
            color={color}
            detail={detail}
          />
        </View>
        <View style={styles.members}>
          {teams[teamName].map((id) => (
            <View
              key={id}
              style={[
                styles.member,
                isWaiting && !isStacked && styles.halfWidthMember,
                getRaisedStyle([id]),
              ]}
            >
              {renderMember(id)}
            </View>
          ))}
        </View>
      </Card>
    );
  }

  return (
    <>
      <View
        style={[isStacked ? layout.column : styles.sides, getRaisedStyle([...teams.A, ...teams.B])]}
      >
        {renderTeam("A", getTeamDetail("A"))}
        {renderTeam("B", getTeamDetail("B"))}
      </View>
      {teams.C.length > 0 && renderTeam("C", "Plays the winner")}
    </>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: "row", gap: spacing.small },
  team: { gap: 0, padding: spacing.tiny },
  header: { padding: spacing.small },
  members: { flexDirection: "row", flexWrap: "wrap" },
  member: { width: "100%", padding: spacing.tiny },
  halfWidthMember: { width: "50%" },
  raised: { zIndex: 1 },
});
