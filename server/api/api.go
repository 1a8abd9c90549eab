// Package api holds the OpenAPI contract, and the types and routes generated from it.
package api

import _ "embed"

//go:generate go tool -modfile=../tools/go.mod oapi-codegen -config oapi-codegen.yaml openapi.yaml

// Document is the content of openapi.yaml.
//
//go:embed openapi.yaml
var Document []byte
