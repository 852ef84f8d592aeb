"""The test logins that the fake identity provider offers."""

OWNER_EMAIL = "amara.okafor@riverside.example"
SCHEDULE_EDITOR_EMAIL = "ben.lindqvist@riverside.example"
MEMBER_MANAGER_EMAIL = "carmen.ruiz@riverside.example"
VIEW_ONLY_EMAIL = "dev.mehta@riverside.example"
COVERING_EMAIL = "elena.petrov@locums.example"
SECOND_OWNER_EMAIL = "hana.sato@lakeview.example"
WEEKLY_OWNER_EMAIL = "omar.farouk@northgate.example"
DAY_AND_NIGHT_OWNER_EMAIL = "tess.varga@st-annes.example"
NEW_USER_EMAIL = "noor.haddad@riverside.example"

DESCRIPTION_BY_EMAIL = {
    OWNER_EMAIL: "Owner of Cardiology",
    SCHEDULE_EDITOR_EMAIL: "Schedule Editor",
    MEMBER_MANAGER_EMAIL: "Member Manager",
    VIEW_ONLY_EMAIL: "View Only",
    COVERING_EMAIL: "Covers two groups",
    SECOND_OWNER_EMAIL: "Owner of Heart Center",
    WEEKLY_OWNER_EMAIL: "Takes call by the week",
    DAY_AND_NIGHT_OWNER_EMAIL: "Takes days and nights",
    NEW_USER_EMAIL: "No group yet",
}
