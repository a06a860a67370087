import { components } from '../../server/openapi.json';
import * as limits from '../../src/config/limits';

const {
  ProfileSetupRequest,
  SpotCreationRequest,
  CommentRequest,
  ReportRequest,
} = components.schemas;

test.each([
  ['DISPLAY_NAME_MAX_LENGTH', ProfileSetupRequest.properties.displayName],
  ['BIO_MAX_LENGTH', ProfileSetupRequest.properties.bio],
  ['CAPTION_MAX_LENGTH', SpotCreationRequest.properties.caption],
  ['COMMENT_MAX_LENGTH', CommentRequest.properties.text],
  ['REPORT_NOTE_MAX_LENGTH', ReportRequest.properties.note],
])("%s equals the server's limit", (name, property) => {
  expect(limits[name]).toBe(property.maxLength);
});

test("the handle's lengths equal the server's", () => {
  expect(ProfileSetupRequest.properties.handle.pattern).toContain(
    `{${limits.HANDLE_MIN_LENGTH},${limits.HANDLE_MAX_LENGTH}}`,
  );
});
