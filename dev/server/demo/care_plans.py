from dataclasses import dataclass


@dataclass(frozen=True)
class CarePlan:
    service_type: str
    task_labels: list[str]
    note_bodies: list[str]


PERSONAL_CARE = CarePlan(
    "Personal care",
    [
        "Help with shower",
        "Prompt morning medication",
        "Prepare breakfast",
        "Short walk in the garden",
    ],
    [
        "In good spirits and ate well.",
        "Slept badly, so we took things slowly. Steady in the shower.",
        "Dry skin on both shins. Moisturiser applied; please check again tomorrow.",
        "Already up and dressed. Porridge and two cups of tea.",
        "The bath mat is wearing thin. The family will bring a new one.",
        "Walked to the letterbox and back without a rest.",
    ],
)
MOBILITY_SUPPORT = CarePlan(
    "Mobility support",
    ["Physio exercises", "Walk to the corner and back", "Check the alarm pendant"],
    [
        "Managed all the exercises, with one rest.",
        "Left knee was stiff at first and eased with walking.",
        "Went a little further than last time and was pleased about it.",
        "Alarm pendant tested and working.",
    ],
)
MEAL_PREPARATION = CarePlan(
    "Meal preparation",
    ["Prepare lunch", "Prompt medication", "Check the fridge for old food", "Wash up"],
    [
        "Made vegetable soup. Two portions are in the freezer.",
        "Small appetite today. Left a sandwich for later.",
        "Nearly out of milk and bread. Added both to the list.",
        "We cooked together and ate on the verandah.",
    ],
)
DOMESTIC_ASSISTANCE = CarePlan(
    "Domestic assistance",
    ["Change the bed linen", "Vacuum and mop", "Put the bins out"],
    [
        "Sheets are on the line. Please bring them in next visit.",
        "Moved the hall rug, which was a trip hazard.",
        "All done, with time for a cup of tea.",
    ],
)
SOCIAL_SUPPORT = CarePlan(
    "Social support",
    ["Read the mail together", "Write the shopping list", "Afternoon tea"],
    [
        "Looked through photo albums. Very chatty today.",
        "Rang the grandchildren together.",
        "A little quiet at first, and brighter after the crossword.",
    ],
)
EVENING_ROUTINE = CarePlan(
    "Evening routine",
    ["Prepare dinner", "Prompt evening medication", "Lock up"],
    ["Ate a good dinner and settled in front of the news.", "Tired tonight and in bed early."],
)

CARE_PLANS = [
    PERSONAL_CARE,
    MOBILITY_SUPPORT,
    MEAL_PREPARATION,
    DOMESTIC_ASSISTANCE,
    SOCIAL_SUPPORT,
    EVENING_ROUTINE,
]
