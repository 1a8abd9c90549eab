// Package schema validates request bodies and pushed changes against the OpenAPI document.
package schema

import (
	"bytes"
	"encoding"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"tallyberry/server/api"
	"tallyberry/server/internal/problem"
)

const hyphenatedUUIDLength = 36

var validationOptions = []openapi3.SchemaValidationOption{
	openapi3.VisitAsRequest(),
	openapi3.DefaultsSet(func() {}),
	openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
		"uuid":      openapi3.NewCallbackValidator(validateUUID),
		"date":      newTextValidator(func() encoding.TextUnmarshaler { return new(api.Date) }),
		"date-time": newTextValidator(func() encoding.TextUnmarshaler { return new(api.Timestamp) }),
	}),
}

// LoadDocument returns a new copy of the OpenAPI document.
func LoadDocument() (*openapi3.T, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	return document, nil
}

// ParseJSON parses exactly one JSON value. Numbers stay [json.Number], so that one which overflows float64 is an
// error of its own field.
func ParseJSON(data []byte) (any, error) {
	decoder := json.NewDecoder(bytes.NewReader(data))
	decoder.UseNumber()
	var value any
	if err := decoder.Decode(&value); err != nil {
		return nil, problem.NewInvalidField("body", "invalid JSON: %v", err)
	}
	if _, err := decoder.Token(); !errors.Is(err, io.EOF) {
		return nil, problem.NewInvalidField("body", "unexpected data after the JSON value")
	}
	return value, nil
}

// Validate normalizes a result of [ParseJSON], checks it against definition and returns it as JSON, with defaults
// filled in. An invalid value yields an invalid_request problem that names the field.
func Validate(definition *openapi3.Schema, value any) ([]byte, error) {
	normalized, err := normalizeValue(definition, value, nil)
	if err != nil {
		return nil, err
	}
	err = definition.VisitJSON(normalized, validationOptions...)
	if violation, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return nil, newFieldError(violation.JSONPointer(), violation.Reason)
	}
	if err != nil {
		return nil, fmt.Errorf("validate JSON: %w", err)
	}
	return json.Marshal(normalized)
}

func newFieldError(path []string, reason string) error {
	if len(path) == 0 {
		return problem.NewInvalidField("body", "%s", reason)
	}
	return problem.NewInvalidField(strings.Join(path, "."), "%s", reason)
}

func newTextValidator(newTarget func() encoding.TextUnmarshaler) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(text string) error {
		return newTarget().UnmarshalText([]byte(text))
	})
}

func validateUUID(text string) error {
	if len(text) != hyphenatedUUIDLength || uuid.Validate(text) != nil {
		return errors.New("expected a hyphenated UUID")
	}
	return nil
}
