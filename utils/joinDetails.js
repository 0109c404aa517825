/** Joins the non-empty `details` into one line: "Corn snake · Female". */
export const joinDetails = (...details) => details.filter(Boolean).join(' · ');
