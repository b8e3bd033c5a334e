from typing import Any

FIELD_ERROR_SCHEMA = {
    "type": "object",
    "properties": {"code": {"type": "string"}, "message": {"type": "string"}},
    "required": ["code", "message"],
}

ERROR_BODY_SCHEMA = {
    "type": "object",
    "properties": {
        "code": {"type": "string"},
        "message": {"type": "string"},
        "fieldErrors": {
            "type": "object",
            "additionalProperties": {
                "type": "array",
                "items": {"$ref": "#/components/schemas/FieldError"},
            },
        },
    },
    "required": ["code", "message", "fieldErrors"],
}

ERROR_RESPONSE = {
    "description": "The request was refused or failed.",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorBody"}}},
}


def add_error_responses(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Declare the format of `common.errors` as the default response of every operation."""
    components = result["components"]
    components["schemas"].update(ErrorBody=ERROR_BODY_SCHEMA, FieldError=FIELD_ERROR_SCHEMA)
    components["responses"] = {"Error": ERROR_RESPONSE}
    for operations in result["paths"].values():
        for operation in operations.values():
            operation["responses"]["default"] = {"$ref": "#/components/responses/Error"}
    return result
