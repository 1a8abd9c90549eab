package schema

import (
	"encoding/json"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
)

// normalizeValue applies the rules of the contract that JSON Schema cannot express: it trims `x-trim` strings,
// refuses NUL, which PostgreSQL cannot store, and drops null, unknown and `x-server-owned` properties.
func normalizeValue(definition *openapi3.Schema, value any, path []string) (any, error) {
	switch value := value.(type) {
	case map[string]any:
		return normalizeObject(definition, value, path)
	case []any:
		return normalizeArray(definition, value, path)
	case string:
		return normalizeString(definition, value, path)
	case json.Number:
		return normalizeNumber(value, path)
	default:
		return value, nil
	}
}

// normalizeObject must drop unknown properties: encoding/json matches names case-insensitively, so an unvalidated
// "AMOUNT" would otherwise overwrite the validated "amount".
func normalizeObject(definition *openapi3.Schema, object map[string]any, path []string) (any, error) {
	normalized := make(map[string]any, len(definition.Properties))
	for name, property := range definition.Properties {
		if object[name] == nil || hasExtension(property.Value, "x-server-owned") {
			continue
		}
		value, err := normalizeValue(property.Value, object[name], append(path, name))
		if err != nil {
			return nil, err
		}
		normalized[name] = value
	}
	return normalized, nil
}

func normalizeArray(definition *openapi3.Schema, array []any, path []string) (any, error) {
	if definition.Items == nil {
		return array, nil
	}
	normalized := make([]any, len(array))
	for index, element := range array {
		value, err := normalizeValue(definition.Items.Value, element, append(path, strconv.Itoa(index)))
		if err != nil {
			return nil, err
		}
		normalized[index] = value
	}
	return normalized, nil
}

func normalizeString(definition *openapi3.Schema, text string, path []string) (any, error) {
	if strings.ContainsRune(text, 0) {
		return nil, newFieldError(path, "must not contain NUL")
	}
	if hasExtension(definition, "x-trim") {
		return strings.TrimSpace(text), nil
	}
	return text, nil
}

// normalizeNumber returns a float64, so that integers written as 5.0 or 5e0 are encoded as 5 and decode into an int.
func normalizeNumber(number json.Number, path []string) (any, error) {
	value, err := number.Float64()
	if err != nil {
		return nil, newFieldError(path, "number is out of range")
	}
	return value, nil
}

func hasExtension(definition *openapi3.Schema, name string) bool {
	return definition.Extensions[name] == true
}
