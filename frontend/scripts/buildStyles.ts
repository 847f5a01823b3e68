import { writePageStyles } from "./web/pageStyles";

void writePageStyles();
