export const ASSISTANT_LIMITS = { questionLength: 1_000, dailyQuestionCount: 30 } as const;

export const NOT_FOUND_ANSWER = "I can't find that in your records";
